import { DEFAULT_LANGUAGE } from './service.js';

/** The one error that a person is meant to read: a stable code, worded in each language. */
export class Refusal extends Error {
  constructor(status, code, wording, details = {}) {
    super(code);
    this.name = 'Refusal';
    this.status = status;
    this.code = code;
    this.wording = wording;
    this.details = details;
  }

  messageIn(language) {
    const wording = this.wording[language] ?? this.wording[DEFAULT_LANGUAGE];
    return typeof wording === 'function' ? wording(this.details) : wording;
  }

  /** The body that the API sends. Details are part of it. */
  bodyIn(language) {
    return { ...this.details, code: this.code, message: this.messageIn(language) };
  }
}

const declared = {};

export const listRefusals = () => Object.values(declared);

/** Declares a refusal. Each wording is a sentence, or a function of the details. */
export function refusal(status, code, wording) {
  declared[`${status} ${code}`] ??= { status, code, wording };
  return details => new Refusal(status, code, wording, details);
}

/** Declares the refusal of something that was typed. */
export const badInput = (code, wording) => refusal(400, code, wording);
