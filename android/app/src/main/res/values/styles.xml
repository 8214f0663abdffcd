<resources>

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/window_background</item>
    </style>

    <!-- Android 11 has no system splash screen. MainActivity replaces this theme with AppTheme. -->
    <style name="SplashTheme" parent="AppTheme">
        <item name="android:navigationBarColor">@color/window_background</item>
        <item name="android:statusBarColor">@color/window_background</item>
        <item name="android:windowBackground">@drawable/splash_background</item>
        <item name="android:windowLightNavigationBar">?attr/isLightTheme</item>
        <item name="android:windowLightStatusBar">?attr/isLightTheme</item>
    </style>

</resources>
