<resources>
    <string name="app_name">Sawa</string>
</resources>
