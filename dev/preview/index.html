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
    <iframe title="Phone" src="./app.html" width="360" height="760"></iframe>
  </body>
</html>
