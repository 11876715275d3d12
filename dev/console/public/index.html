<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Firmpost console</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/console.css" />
    <script type="module" src="/main.js"></script>
  </head>
  <body>
    <header>
      <h1>Outside world</h1>
      <p>Play the people and servers that Firmpost talks to.</p>
      <nav aria-label="Panels"></nav>
    </header>
    <main></main>
    <output></output>
  </body>
</html>
