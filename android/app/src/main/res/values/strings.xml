<resources>
    <string name="app_name">Photo Backup</string>
</resources>
