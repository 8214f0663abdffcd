<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Photo Backup USB</title>
    <link rel="stylesheet" href="./phone/phone.css" />
    <link rel="stylesheet" href="./phone/systemDialog.css" />
  </head>
  <body>
    <div id="root"></div>
    <div class="status-bar" aria-hidden="true">
      <span>9:41</span>
      <svg viewBox="0 0 54 13" fill="currentColor">
        <rect y="8" width="3.2" height="4" rx="1" />
        <rect x="4.9" y="6" width="3.2" height="6" rx="1" />
        <rect x="9.8" y="3.5" width="3.2" height="8.5" rx="1" />
        <rect x="14.7" y="1" width="3.2" height="11" rx="1" />
        <rect
          x="26.5"
          y="0.5"
          width="24"
          height="12"
          rx="3.8"
          fill="none"
          stroke="currentColor"
          opacity="0.4"
        />
        <rect x="28.5" y="2.5" width="20" height="8" rx="2.2" />
        <path d="M52 4.5a2.2 2.2 0 0 1 0 4z" opacity="0.4" />
      </svg>
    </div>
    <div class="home-bar"></div>
    <script>
      // Tells the screenshot script not to wait for a page that could not start.
      addEventListener('error', () => (document.documentElement.dataset.hasFailed = 'true'));
    </script>
    <script type="module" src="./phone/main.tsx"></script>
  </body>
</html>
