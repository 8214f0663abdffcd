<resources>

    <!-- The system draws the launcher icon on this colour. -->
    <style name="SplashTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/window_background</item>
    </style>

</resources>
