<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M57.6,31A11,11 0,1 0,64.6 46.4A9,9 0,0 1,57.6 31Z" />
    <path
        android:pathData="M31,62c3.83,-4.4 7.67,-4.4 11.5,0s7.67,4.4 11.5,0s7.67,-4.4 11.5,0s7.67,4.4 11.5,0 M42.5,73c3.83,4.4 7.67,4.4 11.5,0s7.67,-4.4 11.5,0"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="4.5" />
</vector>
