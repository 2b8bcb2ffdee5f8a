import { Asset } from 'expo-asset';
import reader from 'zxing-wasm/reader/zxing_reader.wasm';

/** Left alone, expo-camera's decoder would fetch this file from a CDN. */
export async function prepareQrDecoder(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  await prepareZXingModule({ overrides: { locateFile }, fireImmediately: true });
}

const locateFile = (): string => Asset.fromModule(reader).uri;
