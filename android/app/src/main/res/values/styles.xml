<resources xmlns:tools="http://schemas.android.com/tools">
  <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
    <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    <item name="android:enforceNavigationBarContrast" tools:targetApi="29">false</item>
    <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
    <item name="android:navigationBarColor">@android:color/transparent</item>
    <item name="android:statusBarColor">@android:color/transparent</item>
    <item name="colorAccent">@color/accent</item>
    <item name="colorPrimary">@color/coral</item>
    <item name="expoEnforceNavigationBarContrast">false</item>
  </style>

  <style name="BootTheme" parent="Theme.BootSplash">
    <item name="bootSplashBackground">@color/coral</item>
    <item name="bootSplashLogo">@drawable/bootsplash_logo</item>
    <item name="postBootSplashTheme">@style/AppTheme</item>
  </style>
</resources>
