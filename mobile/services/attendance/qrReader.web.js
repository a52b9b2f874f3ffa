import { Asset } from "expo-asset";

const locateFile = () => Asset.fromModule(require("zxing-wasm/reader/zxing_reader.wasm")).uri;

// Read now, because the library puts a detector of its own on the window as it loads.
const HAS_OWN_READER = "BarcodeDetector" in window;

/** expo-camera reads codes with this library where the browser cannot. It would fetch its wasm from a CDN. */
export async function prepareQrReader() {
  if (HAS_OWN_READER) return true;
  const { prepareZXingModule, purgeZXingModule } = await import("barcode-detector");
  await prepareZXingModule({ overrides: { locateFile }, fireImmediately: true }).catch((error) => {
    purgeZXingModule();
    throw error;
  });
  return true;
}
