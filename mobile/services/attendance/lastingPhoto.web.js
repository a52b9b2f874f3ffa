/** A blob's address dies with the page, so the photo itself is what is kept. */
export async function lastingUriOf(uri) {
  const reader = new FileReader();
  reader.readAsDataURL(await (await fetch(uri)).blob());
  return new Promise((resolve, reject) => {
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
  });
}
