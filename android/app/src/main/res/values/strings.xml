<resources>
    <string name="app_name">Nangan</string>
</resources>
