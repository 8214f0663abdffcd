<?xml version="1.0" encoding="utf-8"?>
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="270"
        android:centerColor="#1F5EEA"
        android:endColor="#1A4FD0"
        android:startColor="#4385FF" />
</shape>
