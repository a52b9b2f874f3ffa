/** The display and the printed sheet both draw codes. Nobody else should download the encoder. */
export const loadQrDrawing = () => import("./qrDrawing");
