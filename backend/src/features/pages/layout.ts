const STYLES = `
  body { max-width: 40rem; margin: 0 auto; padding: 2rem 1.25rem; background: #0f172a; color: #f8fafc; font: 1rem/1.6 system-ui, sans-serif; }
  h2 { margin-top: 2rem; font-size: 1.15rem; }
  a { color: #22d3ee; }
  label { display: block; margin: 1rem 0; }
  input:not([type="checkbox"]), button { box-sizing: border-box; width: 100%; padding: 0.75rem; border: 1px solid #64748b; border-radius: 0.875rem; background: #020617; color: inherit; font: inherit; }
  button { border: 0; background: #f87171; color: #020617; font-weight: 600; }`;

/** `title` and `bodyHtml` are inserted unescaped, so they must never contain user input. */
export function renderPage(title: string, bodyHtml: string): string {
  return `<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${title}</title>
  <style>${STYLES}</style>
  <main><h1>${title}</h1>${bodyHtml}</main>
</html>`;
}
