import Mustache from 'mustache';

// Mail clients drop style sheets and web fonts, so the layout is a table with inline styles.
const HTML_TEMPLATE = `<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{heading}}</title>
</head>
<body style="margin:0;padding:24px 12px;background:#F4F7F2">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
    style="max-width:520px;color:#16241C;font:16px/24px -apple-system,'Segoe UI',Roboto,Arial,sans-serif">
    <tr>
      <td style="padding:20px 28px;border-radius:18px 18px 0 0;background:#23593F;color:#FFFFFF;font:600 24px/30px Georgia,serif">Forelock</td>
    </tr>
    <tr>
      <td style="padding:28px 28px 12px;border-radius:0 0 18px 18px;background:#FFFFFF;word-break:break-word">
        <h1 style="margin:0 0 16px;font:600 24px/30px Georgia,serif">{{heading}}</h1>
        {{#paragraphs}}<p style="margin:0 0 16px">{{.}}</p>{{/paragraphs}}
        {{#quote}}
        <p style="margin:0 0 16px;padding:16px;border-radius:14px;background:#E9EFE7;white-space:pre-wrap">{{quote}}</p>
        {{/quote}}
        {{#steps.length}}
        <ol style="margin:0 0 16px;padding:12px 16px 12px 40px;border-radius:14px;background:#DCEBDF">
          {{#steps}}<li style="padding:4px 0">{{.}}</li>{{/steps}}
        </ol>
        {{/steps.length}}
        {{#link}}
        <p style="margin:0 0 16px">
          <a href="{{url}}" style="display:inline-block;padding:13px 24px;border-radius:14px;background:#23593F;color:#FFFFFF;font-weight:600;text-decoration:none">{{title}}</a>
        </p>
        {{/link}}
      </td>
    </tr>
    <tr><td style="padding:16px 28px;color:#58675E;font-size:13px;line-height:18px">{{footer}}</td></tr>
  </table>
</body>
</html>`;

/** Returns the `{ text, html }` of a mail. Every parameter is plain text, which is escaped in `html`. */
export function renderMail({ heading, paragraphs, quote = null, steps = [], link = null, footer }) {
  const stepLines = steps.map((step, index) => `${index + 1}. ${step}`).join('\n');
  const linkLine = link && `${link.title}: ${link.url}`;
  return {
    text: [heading, ...paragraphs, quote, stepLines, linkLine, footer].filter(Boolean).join('\n\n'),
    html: Mustache.render(HTML_TEMPLATE, { heading, paragraphs, quote, steps, link, footer }),
  };
}
