/** Watches a page's talk with Firestore: what it listens to, and the documents that it is sent. */
export async function wiretap(page) {
  const targets = new Map();
  page.on('request', (request) => {
    if (!request.url().includes('/Listen/channel')) return;
    for (const [name, value] of new URLSearchParams(request.postData() ?? '')) {
      if (!name.endsWith('__data__')) continue;
      const { addTarget, removeTarget } = JSON.parse(value);
      targets.delete(removeTarget);
      if (!addTarget) continue;
      const { documents, query, targetId } = addTarget;
      const path = documents?.documents[0].split('/documents/')[1];
      targets.set(targetId, path ?? query.structuredQuery.from[0].collectionId);
    }
  });

  await page.addInitScript(() => {
    const { fetch } = window;
    const replies = (globalThis.firestoreReplies = []);
    window.fetch = async (...request) => {
      const response = await fetch(...request);
      if (response.url.includes('/Listen/channel') && response.body) {
        const place = replies.push('') - 1;
        const keep = new WritableStream({ write: (text) => void (replies[place] += text) });
        response
          .clone()
          .body.pipeThrough(new TextDecoderStream())
          .pipeTo(keep)
          .catch(() => 'cut off');
      }
      return response;
    };
  });

  return {
    /** The documents and queries of a collection that are being listened to. */
    listeners: (collection) =>
      [...targets.values()].filter((path) => path.split('/')[0] === collection).sort(),
    reads: (collection) =>
      page.evaluate(
        (name) =>
          globalThis.firestoreReplies
            .join('')
            .split(new RegExp(`"name": ?"[^"]*/documents/${name}/`)).length - 1,
        collection,
      ),
  };
}
