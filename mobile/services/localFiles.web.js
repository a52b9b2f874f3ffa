const objectUrls = [];

export function localUriOf(bytes, name) {
  const url = URL.createObjectURL(
    new Blob([bytes], { type: name.endsWith(".jpg") ? "image/jpeg" : "application/octet-stream" }),
  );
  objectUrls.push(url);
  return url;
}

export function forgetLocalFiles() {
  for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
}

export const formPartOf = async ({ uri, name }) =>
  new File([await (await fetch(uri)).blob()], name);

export async function saveFile(bytes, name) {
  Object.assign(document.createElement("a"), {
    href: localUriOf(bytes, name),
    download: name,
  }).click();
}
