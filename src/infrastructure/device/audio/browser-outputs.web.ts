import type { AudioRoute, AudioRoutes, CallAudio } from '@/src/ports/call-audio.port';
import type { Listener } from '@/src/ports/subscription';

const SYSTEM_OUTPUT = '';

type BrowserOutputs = Pick<CallAudio, 'chooseRoute' | 'onRoutes'>;

/** A browser names its outputs only once it may use the microphone. */
async function listOutputs(): Promise<AudioRoute[]> {
  return ((await navigator.mediaDevices?.enumerateDevices()) ?? [])
    .filter(({ kind, deviceId }) => kind === 'audiooutput' && deviceId)
    .map(({ deviceId, label }) => ({ id: deviceId, kind: 'device', label: label || null }));
}

/** Sends the tones given, and every `<audio>` that the call engine adds to the page, to the chosen output. */
export function createBrowserOutputs(tones: readonly HTMLAudioElement[]): BrowserOutputs {
  const listeners = new Set<Listener<AudioRoutes>>();
  let routes: AudioRoutes = { available: [], currentId: null };
  let chosenId = SYSTEM_OUTPUT;

  const direct = (outputId: string): Promise<unknown> =>
    Promise.all(
      [...tones, ...document.querySelectorAll('audio')]
        .filter(({ sinkId = SYSTEM_OUTPUT }) => sinkId !== outputId)
        .map((element) => element.setSinkId(outputId)),
    );

  const refresh = async (): Promise<void> => {
    const available = await listOutputs();
    // An unplugged headset must not leave the call silent.
    if (!available.some(({ id }) => id === chosenId)) chosenId = SYSTEM_OUTPUT;
    await direct(chosenId).catch(() => direct((chosenId = SYSTEM_OUTPUT)));
    const latest = { available, currentId: chosenId || (available[0]?.id ?? null) };
    if (JSON.stringify(latest) === JSON.stringify(routes)) return;
    routes = latest;
    listeners.forEach((listener) => listener(routes));
  };

  navigator.mediaDevices?.addEventListener('devicechange', refresh);
  new MutationObserver((changes) => {
    const added = changes.flatMap(({ addedNodes }) => [...addedNodes]);
    if (added.some((node) => node instanceof HTMLAudioElement)) void refresh();
  }).observe(document.body, { childList: true });

  return {
    chooseRoute(routeId) {
      chosenId = routeId;
      return refresh();
    },
    onRoutes(listener) {
      listener(routes);
      listeners.add(listener);
      void refresh();
      return () => void listeners.delete(listener);
    },
  };
}
