<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Also removes the declaration that a dependency of Play Billing merges in. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
