// Runs in the page. It reads Firestore's wire, and announces each step to listenerRace.ts.
{
  const { fetch } = window;
  const SETTLED = /"(?:CURRENT|REMOVE)",\s*"targetIds":\s*(\[[^\]]*\])/g;
  const pageId = Math.random();
  const announce = (step, targetIds) =>
    Promise.all(targetIds.map((id) => window.announce(step, `${pageId}/${id}`)));

  const addedTargets = (body) =>
    [...new URLSearchParams(body)]
      .filter(([name]) => name.endsWith('__data__'))
      .flatMap(([, message]) => JSON.parse(message).addTarget?.targetId ?? []);

  function overheard(response) {
    const decoder = new TextDecoder();
    let text = '';
    const transform = (bytes, stream) => {
      text = text.slice(-100) + decoder.decode(bytes, { stream: true });
      for (const [, ids] of text.matchAll(SETTLED)) void announce('started', JSON.parse(ids));
      stream.enqueue(bytes);
    };
    const body = response.body.pipeThrough(new TransformStream({ transform }));
    return Object.defineProperty(new Response(body, response), 'url', { value: response.url });
  }

  window.fetch = async (request, options) => {
    if (!request.url?.includes('/Listen/channel')) {
      await window.announce('writing');
      return fetch(request, options);
    }
    // Sent on as text: Playwright cannot read the body of a request that was cloned.
    const body = await request.text();
    const targetIds = addedTargets(body);
    await announce('starting', targetIds);
    try {
      return overheard(await fetch(request, body ? { body } : {}));
    } catch (error) {
      void announce('started', targetIds);
      throw error;
    }
  };
}
