<?xml version="1.0" encoding="utf-8"?>
<!-- The hard-hat glyph of Material Design Icons (Apache License 2.0). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M49.14 53.85 47.09 40.79Q54 38.52 60.91 40.79L58.86 53.85Q58.75 54.71 58.1 55.25Q57.46 55.79 56.59 55.79H51.41Q50.54 55.79 49.9 55.25Q49.25 54.71 49.14 53.85ZM77 62.71Q77 61.41 76.24 60.28Q75.49 59.14 74.3 58.49Q73.44 54.5 71.17 51.15Q68.9 47.8 65.55 45.43L61.45 56.66Q61.23 57.31 60.64 57.74Q60.05 58.17 59.29 58.17H48.71Q47.95 58.17 47.36 57.74Q46.77 57.31 46.55 56.66L42.45 45.43Q39.1 47.8 36.83 51.15Q34.56 54.5 33.7 58.49Q32.51 59.14 31.76 60.28Q31 61.41 31 62.71L45.79 67.02Q47.2 67.35 48.38 67.35H59.62Q60.8 67.35 62.1 67.02Z" />
</vector>
