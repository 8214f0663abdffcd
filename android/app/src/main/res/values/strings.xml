<resources>
    <string name="app_name">PhotoBackupUsb</string>
</resources>
