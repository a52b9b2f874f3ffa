/** On a phone the camera reads codes by itself. */
export const prepareQrReader = async () => true;
