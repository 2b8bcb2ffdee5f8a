/** Asking while the job runs makes it run once more afterward, however often it was asked. */
export function oneAtATime(job: () => Promise<void>): () => void {
  let running = false;
  let asked = false;

  async function run(): Promise<void> {
    running = true;
    try {
      while (asked) {
        asked = false;
        await job();
      }
    } finally {
      running = false;
    }
  }

  return () => {
    asked = true;
    if (!running) void run();
  };
}
