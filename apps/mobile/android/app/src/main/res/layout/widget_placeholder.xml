<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
  android:id="@android:id/background"
  android:layout_width="match_parent"
  android:layout_height="match_parent"
  android:background="@drawable/widget_background">

  <TextView
    android:layout_width="wrap_content"
    android:layout_height="wrap_content"
    android:layout_gravity="center"
    android:drawablePadding="8dp"
    android:drawableTop="@drawable/logo"
    android:text="@string/app_name"
    android:textColor="@android:color/white"
    android:textStyle="bold" />
</FrameLayout>
