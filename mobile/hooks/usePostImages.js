import { useFormikContext } from "formik";
import { useRef } from "react";
import { POST_MAX_IMAGES } from "../../rules/community.js";
import { uploadImage } from "../services/api/media";
import { tellFailure } from "../services/feedback";
import { pickImages } from "../services/pickers";

/**
 * A post form's images. Each is in `queue` (`{ uri, error? }`) until it is uploaded, and then its key
 * is in the form's `imageKeys`. One that fails stays in the queue for another try.
 */
export function usePostImages(queue, setQueue) {
  const { values, setValues } = useFormikContext();
  const lastUpload = useRef(Promise.resolve());
  const changeKeys = (change) => setValues((now) => ({ ...now, imageKeys: change(now.imageKeys) }));
  const discard = (uri) => setQueue((now) => now.filter((image) => image.uri !== uri));
  const mark = (uri, error) =>
    setQueue((now) => now.map((image) => (image.uri === uri ? { uri, error } : image)));

  // One at a time keeps their order, and suits a weak link.
  function upload(uri) {
    mark(uri, undefined);
    lastUpload.current = lastUpload.current
      .then(() => uploadImage("post", uri))
      .then(
        ({ key }) => {
          changeKeys((keys) => [...keys, key]);
          discard(uri);
        },
        (error) => mark(uri, error),
      );
  }

  function add(uris) {
    setQueue((now) => [...now, ...uris.map((uri) => ({ uri }))]);
    uris.forEach(upload);
  }

  const room = POST_MAX_IMAGES - values.imageKeys.length - queue.length;
  return {
    keys: values.imageKeys,
    hasRoom: room > 0,
    pick: () => pickImages(room).then(add, tellFailure),
    retry: upload,
    discard,
    remove: (key) => changeKeys((keys) => keys.filter((other) => other !== key)),
  };
}
