:root { --background: #ffffff; --surface: #f2f5f4; --text: #13201d; --muted: #566662; --accent: #0b6b5c; --on-accent: #ffffff; }

@media (prefers-color-scheme: dark) {
  :root { --background: #0f1413; --surface: #1b2321; --text: #f1f5f4; --muted: #9fb0ab; --accent: #4fd1b8; --on-accent: #06231e; }
}

* { box-sizing: border-box; margin: 0; }

body { display: flex; flex-direction: column; max-width: 26rem; min-height: 100svh; margin-inline: auto; padding: 16px; background: var(--background); color: var(--text); font: 1rem/1.5 system-ui, sans-serif; }

main { margin-block: auto; padding-block: 24px; }

.brand { display: flex; align-items: center; gap: 12px; margin-block-end: 32px; color: var(--accent); font-size: 1.5rem; font-weight: 700; }

.brand svg { width: 52px; height: 52px; }

h1 { font-size: 1.875rem; line-height: 1.25; }

.description { margin-block: 12px 28px; color: var(--muted); font-size: 1.125rem; }

.button { width: 100%; min-height: 52px; padding: 14px 16px; border: 0; border-radius: 12px; background: var(--background); color: var(--accent); font: inherit; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer; transition: transform 100ms; }

.button:active { transform: scale(0.96); }

.primary { display: block; background: var(--accent); color: var(--on-accent); }

.card { display: grid; gap: 12px; margin-block-start: 20px; padding: 16px; border-radius: 16px; background: var(--surface); text-align: center; }

.card p { color: var(--muted); font-size: 0.875rem; }

code { font: 600 min(1rem, 4.1vw) / 1.5 ui-monospace, monospace; overflow-wrap: anywhere; -webkit-user-select: all; user-select: all; }

nav { display: flex; flex-wrap: wrap; justify-content: center; gap: 4px; }

nav a { padding: 12px 16px; border-radius: 999px; color: var(--muted); text-decoration: none; }

nav a[aria-current='true'] { background: var(--surface); color: var(--text); font-weight: 600; }
