<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Larkbell</title>
    <link rel="icon" href="/files/images/icon.svg" />
    <link rel="stylesheet" href="/tailwind.css" />
    <style>
      @font-face {
        font-family: RedditSans-Regular;
        src: url(/files/fonts/RedditSans-Regular.ttf);
      }
      @font-face {
        font-family: RedditSans-Medium;
        src: url(/files/fonts/RedditSans-Medium.ttf);
      }
      @font-face {
        font-family: RedditSans-SemiBold;
        src: url(/files/fonts/RedditSans-SemiBold.ttf);
      }
      @font-face {
        font-family: RedditSans-Bold;
        src: url(/files/fonts/RedditSans-Bold.ttf);
      }
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Inside the frame of index.html, give the safe-area library's probe some insets. */
      #root:target ~ [style*='safe-area-inset-top'] {
        padding: 24px 0 18px !important;
      }
      /* A phone draws no focus ring around a tapped field, and selects no labels. */
      input {
        outline: none;
      }
      body {
        user-select: none;
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
    <script src="/dev/index.bundle?platform=web&lazy=false"></script>
  </body>
</html>
