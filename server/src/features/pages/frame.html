<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{title}} · Golf Community</title>
    <link rel="icon" href="/app/favicon.ico" />
    <style>
      body {
        max-width: 40rem;
        margin: auto;
        padding: 1rem;
        color: #191e24;
        font:
          1rem/1.5 system-ui,
          sans-serif;
        overflow-wrap: break-word;
      }
      h1,
      h2 {
        line-height: 1.2;
      }
      li {
        margin-block: 0.5rem;
      }
      a {
        color: #0b5f85;
      }
      nav {
        display: flex;
        flex-wrap: wrap;
        column-gap: 1.5rem;
        margin-top: 2rem;
        border-top: 1px solid #d5d9de;
      }
      nav a {
        padding-block: 0.75rem;
      }
    </style>
  </head>
  <body>
    <main>{{body}}</main>
    <nav><a href="/app/">Golf Community</a>{{links}}</nav>
  </body>
</html>
