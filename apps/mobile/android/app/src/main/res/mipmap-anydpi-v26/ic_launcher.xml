<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
  <background android:drawable="@color/brand" />
  <foreground>
    <inset android:drawable="@drawable/logo" android:inset="30%" />
  </foreground>
  <monochrome>
    <inset android:drawable="@drawable/logo" android:inset="30%" />
  </monochrome>
</adaptive-icon>
