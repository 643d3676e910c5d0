<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
  <item>
    <shape android:shape="oval">
      <solid android:color="@color/brand" />
      <size android:width="48dp" android:height="48dp" />
    </shape>
  </item>
  <item android:drawable="@drawable/logo" android:bottom="10dp" android:left="10dp" android:right="10dp" android:top="10dp" />
</layer-list>
