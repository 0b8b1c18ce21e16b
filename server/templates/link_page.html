<!doctype html>
<html lang="{{ language.code() }}" dir="{{ language.direction() }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <title>{{ text.title }} · {{ language.product_name() }}</title>
    <style nonce="{{ nonce }}">
      {% include "link_page.css" %}
    </style>
  </head>
  <body>
    <main>
      <p class="brand">{% include "logo.svg" %} {{ language.product_name() }}</p>
      <h1>{{ text.title }}</h1>
      <p class="description">{{ text.description }}</p>
      {% if let Some(code) = code %}
      <a class="button primary" href="{{ purpose.app_url() }}?code={{ code }}">{{ code_text.open_app }}</a>
      <section class="card">
        <p>{{ code_text.hint }}</p>
        <code dir="ltr">{{ code }}</code>
        <button class="button" type="button" aria-live="polite" data-copied="{{ code_text.copied }}" hidden>{{ code_text.copy }}</button>
      </section>
      <script nonce="{{ nonce }}">
        const button = document.querySelector('button');
        button.hidden = !navigator.clipboard;
        button.addEventListener('click', async () => {
          await navigator.clipboard.writeText(document.querySelector('code').textContent);
          button.textContent = button.dataset.copied;
        });
      </script>
      {% endif %}
    </main>
    <nav>
      {% for option in Language::ALL %}
      <a lang="{{ option.code() }}" href="?code={{ code.unwrap_or_default() }}&amp;language={{ option.code() }}" aria-current="{{ option.code() == language.code() }}">{{ option.native_name() }}</a>
      {% endfor %}
    </nav>
  </body>
</html>
