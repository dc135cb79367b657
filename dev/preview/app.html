<!doctype html>
<html lang="fr">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Nogoya</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./phone/phone.css" />
  </head>
  <body>
    <div id="app"></div>
    <div id="system"></div>
    <script type="module" src="./phone/main.jsx"></script>
  </body>
</html>
