import { html } from '@nogoya/rules';

/** Answers with a plain page to read, which needs no script. */
export function textPage(reply, { language, title }, content) {
  reply.type('text/html; charset=utf-8');
  return String(
    html`<!doctype html>
      <html lang="${language}">
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Nogoya · ${title}</title>
        <main
          style="font: 16px/1.5 system-ui; color: #1a2b32; max-width: 34em; margin: 8vh auto; padding: 0 16px"
        >
          <strong style="color: #0b7285">Nogoya</strong>
          <h1 style="font-size: 28px; line-height: 1.2">${title}</h1>
          ${content}
        </main>
      </html>`,
  );
}
