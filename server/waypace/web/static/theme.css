@font-face {
  font-family: Poppins;
  font-display: swap;
  src: url('fonts/Poppins-Regular.ttf');
}
@font-face {
  font-family: Poppins;
  font-weight: 600;
  font-display: swap;
  src: url('fonts/Poppins-SemiBold.ttf');
}

:root {
  color-scheme: light dark;
  --background: #edf1f6;
  --gradient: #28348a 20%, #0a6bd6 48%, #7ccdf5 76%;
  --surface: #ffffff;
  --surface-muted: #f4f7fa;
  --header: #171a21;
  --header-edge: #c9d0e4;
  --text: #171a21;
  --text-muted: #5f6b7a;
  --border: #e3e8ee;
  --primary: #0a6bd6;
  --on-primary: #ffffff;
  --primary-tint: #e4f2fe;
  --success: #2fcb6e;
  --success-tint: #dff7e8;
  --success-text: #0b7a3e;
  --warning-tint: #fff3da;
  --warning-text: #855200;
  --land: #eef0f3;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #12151b;
    --gradient: #1b2463 20%, #0b3f7e 50%;
    --surface: #20252f;
    --surface-muted: #2a303c;
    --header: #0b0d12;
    --header-edge: #343b49;
    --text: #ffffff;
    --text-muted: #a5b0c0;
    --border: #343b49;
    --primary: #19b5f2;
    --on-primary: #171a21;
    --primary-tint: #15344f;
    --success-tint: #163a28;
    --success-text: #62e89a;
    --warning-tint: #3d2e10;
    --warning-text: #f5a623;
    --land: #181c24;
  }
}
