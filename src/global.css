@import "tailwindcss";
@import "uniwind";

@source "../dev/**/*.tsx";
@source "../test/fakes/*.tsx";

@theme static {
  --font-sans: "Figtree";

  --radius-control: 14px;
  --radius-card: 18px;
  --radius-sheet: 28px;

  --color-on-fill: #ffffff;
  --color-scrim: #000000;
  --color-blue-fill: #2557e0;
  --color-blue-shadow: #173a9c;
  --color-orange-fill: #c24a0c;
  --color-orange-shadow: #853107;
  --color-purple-fill: #7a45d6;
  --color-purple-shadow: #522a98;
  --color-pink-fill: #c42a73;
  --color-pink-shadow: #871a4e;
  --color-teal-fill: #0a7a80;
  --color-teal-shadow: #065054;
  --color-green-fill: #1a7d43;
  --color-green-shadow: #10532c;
  --color-red-fill: #cc2b31;
  --color-red-shadow: #8c1b20;
}

@layer theme {
  :root {
    @variant light {
      --color-background: #f3f3f6;
      --color-card: #ffffff;
      --color-foreground: #15151c;
      --color-muted-foreground: #62626f;
      --color-muted: #e7e7ec;
      --color-border: #ececf0;
      --color-blue-surface: #e2eafe;
      --color-blue-label: #1c44b3;
      --color-orange-surface: #fde8da;
      --color-orange-label: #96390a;
      --color-purple-surface: #eee5fc;
      --color-purple-label: #5f32ad;
      --color-pink-surface: #fce2ee;
      --color-pink-label: #9a1f59;
      --color-teal-surface: #d7f1f1;
      --color-teal-label: #085f64;
      --color-green-surface: #dbf2e3;
      --color-green-label: #146134;
      --color-red-surface: #fde3e3;
      --color-red-label: #a32127;
    }

    @variant dark {
      --color-background: #131318;
      --color-card: #202028;
      --color-foreground: #f6f6f9;
      --color-muted-foreground: #a2a2b0;
      --color-muted: #2d2d37;
      --color-border: #2d2d37;
      --color-blue-surface: #1f2a4a;
      --color-blue-label: #a3bcff;
      --color-orange-surface: #3d281c;
      --color-orange-label: #ffb085;
      --color-purple-surface: #2f2547;
      --color-purple-label: #c9adff;
      --color-pink-surface: #3f2131;
      --color-pink-label: #ffa1cb;
      --color-teal-surface: #173537;
      --color-teal-label: #79d6da;
      --color-green-surface: #1b3426;
      --color-green-label: #84d8a5;
      --color-red-surface: #412224;
      --color-red-label: #ffa3a5;
    }
  }
}
