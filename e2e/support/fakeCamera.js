/** Runs in the page: each camera becomes a canvas that shows the latest picture given for it. */
function installCameras() {
  // A new tab starts blank, where there are no cameras.
  if (!navigator.mediaDevices) return;
  const pictures = {};
  window.showToCamera = async (facing, url) => {
    const picture = Object.assign(new Image(), { src: url });
    await picture.decode();
    pictures[facing] = picture;
  };
  navigator.mediaDevices.getUserMedia = async ({ video }) => {
    const facing = video.facingMode?.exact ?? video.facingMode?.ideal;
    const canvas = Object.assign(document.createElement("canvas"), { width: 480, height: 640 });
    const pen = canvas.getContext("2d");
    let frame = 0;
    setInterval(() => {
      // Like a real sensor, it never gives the same frame twice running.
      pen.fillStyle = `hsl(${(frame += 7)} 10% 70%)`;
      pen.fillRect(0, 0, 480, 640);
      if (pictures[facing]) pen.drawImage(pictures[facing], 20, 100, 440, 440);
    }, 100);
    const stream = canvas.captureStream();
    const [track] = stream.getTracks();
    const settings = { ...track.getSettings(), facingMode: facing };
    track.getSettings = () => settings;
    return stream;
  };
}

/** For `visit`'s `prepare`. */
export const withFakeCameras = (context) => context.addInitScript(installCameras);

/** Holds a square picture in front of the "environment" (rear) or "user" (front) camera. */
export const showToCamera = (page, facing, bytes) =>
  page.evaluate(
    (given) => window.showToCamera(...given),
    [facing, `data:image/png;base64,${bytes.toString("base64")}`],
  );

/** Waits until the camera on the page shows new frames, so that a photo is of what was last held up. */
export const freshFrames = (page) =>
  page.locator("video").evaluate(async (video) => {
    for (let frame = 0; frame < 3; frame += 1)
      await new Promise((resolve) => video.requestVideoFrameCallback(resolve));
  });
