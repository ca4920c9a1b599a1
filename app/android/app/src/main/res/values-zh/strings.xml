<resources>
    <string name="app_name">秤心</string>
</resources>
