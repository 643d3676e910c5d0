<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Match Probability</title>
    <style>
      html, body, #root { height: 100%; margin: 0; }
      #root { display: flex; }
      /* A covered screen keeps its layout, as on a phone. With `display: none`, FlashList would
         measure every row as 0 px high and mount them all. */
      [aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }
      /* Inter is at least as wide as Roboto and San Francisco, and the same on every machine. */
      body [dir], body input[class] { font-family: Hyphen, Inter, sans-serif; }
      /* Unlike those fonts, Inter widens its hyphen along with tabular figures. */
      @font-face { font-family: Hyphen; src: local(Arial), local("Liberation Sans"); unicode-range: U+2D; }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
