<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Halewise preview</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #dedbd3;
      }
      #root,
      .desk,
      .phone {
        display: flex;
        flex: 1;
        min-width: 0;
      }
      .desk {
        height: 100%;
      }
      .phone {
        flex-direction: column;
        overflow: hidden;
        background: var(--page);
      }
      /* Tailwind's reset for browsers would paint an empty field in a grey of its own. */
      .phone :placeholder-shown {
        color: var(--caption);
      }
      .controls {
        display: none;
      }
      @media (min-width: 720px) {
        .desk {
          align-items: center;
          justify-content: center;
          gap: 32px;
        }
        .phone {
          flex: 0 0 390px;
          height: min(844px, 96vh);
          border-radius: 36px;
          box-shadow: 0 20px 60px #0003;
        }
        .controls {
          display: grid;
          gap: 10px;
          width: 260px;
          max-height: 96vh;
          overflow: auto;
          font:
            14px Manrope_400Regular,
            sans-serif;
          color: #151816;
        }
        .controls h2 {
          margin-top: 10px;
          font-family: Manrope_800ExtraBold, sans-serif;
        }
        .controls button {
          padding: 10px 14px;
          border-radius: 14px;
          background: #fff;
          text-align: left;
        }
        .controls b,
        .controls small {
          display: block;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
