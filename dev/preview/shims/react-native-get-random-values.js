// The library adds crypto.getRandomValues to Hermes. Browsers and Node have it already.
export {};
