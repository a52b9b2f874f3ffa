export { toString as qrSvgOf } from "qrcode";
export { default } from "react-native-qrcode-svg";
