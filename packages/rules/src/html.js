const HTML_ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(text) {
    this.text = text;
  }

  toString() {
    return this.text;
  }
}

function toMarkup(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(toMarkup).join('');
  if (value === null || value === undefined || value === false) return '';
  return String(value).replace(/[&<>"']/g, character => HTML_ENTITIES[character]);
}

/** A template tag for pages and PDFs: every value stays text, except what the tag itself made. */
export const html = (strings, ...values) =>
  new Markup(strings.reduce((made, string, index) => made + toMarkup(values[index - 1]) + string));
