<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="48"
  android:viewportHeight="48">
  <path
    android:pathData="M9,9V39M24,29V39M39,21V39"
    android:strokeColor="#FFFFFF"
    android:strokeLineCap="round"
    android:strokeWidth="10" />
</vector>
