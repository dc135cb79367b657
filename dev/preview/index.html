<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Nogoya preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./desk.css" />
  </head>
  <body>
    <div id="page"></div>
    <script type="module" src="./desk/main.jsx"></script>
  </body>
</html>
