// Only what the phones' Hermes has, and this older one lacks.

function at(index) {
  return this[index < 0 ? this.length + index : index];
}
for (const { prototype } of [Array, String, Object.getPrototypeOf(Uint8Array)])
  Object.defineProperty(prototype, 'at', { value: at, writable: true });

class TextEncoder {
  encode(text) {
    const bytes = unescape(encodeURIComponent(text.replace(/\p{Cs}/gu, '\ufffd')));
    return Uint8Array.from(bytes, (byte) => byte.charCodeAt(0));
  }
}

Object.assign(globalThis, {
  console: { log: print, warn: print, error: print },
  // The app formats nothing with it, and brings its own plural rules.
  Intl: {},
  TextEncoder,
  // Chai announces its plugins with these.
  Event: class {},
  EventTarget: class {
    dispatchEvent() {}
  },
});
