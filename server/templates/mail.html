<!doctype html>
<html lang="{{ language.code() }}" dir="{{ language.direction() }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ text.subject }}</title>
  </head>
  {# Mail clients drop style sheets and the attributes of html and body. #}
  <body style="margin: 0; background: #ffffff">
    <div
      dir="{{ language.direction() }}"
      style="max-width: 480px; margin: 0 auto; padding: 32px 20px; background: #ffffff; color: #13201d; font: 16px/1.6 system-ui, Arial, sans-serif; overflow-wrap: anywhere"
    >
      <p style="margin: 0 0 24px; color: #0b6b5c; font-size: 20px; font-weight: 700">{{ language.product_name() }}</p>
      <h1 style="margin: 0 0 12px; font-size: 24px; line-height: 1.3">{{ text.subject }}</h1>
      <p style="margin: 0 0 24px">{{ text.introduction }}</p>
      <a
        href="{{ link }}"
        style="display: block; padding: 14px 20px; border-radius: 12px; background: #0b6b5c; color: #ffffff; font-weight: 600; text-align: center; text-decoration: none"
      >{{ text.action }}</a>
      <p style="margin: 24px 0 8px; color: #566662; font-size: 14px">{{ code_hint }}</p>
      <p dir="ltr" style="margin: 0; padding: 14px 8px; border-radius: 12px; background: #f2f5f4; font: 13px/1.6 Menlo, Consolas, monospace; text-align: center">{{ code }}</p>
      <p style="margin: 24px 0 0; color: #566662; font-size: 14px">{{ text.footer }}</p>
    </div>
  </body>
</html>
