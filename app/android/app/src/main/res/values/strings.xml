<resources>
    <string name="app_name">Steelyard</string>
</resources>
