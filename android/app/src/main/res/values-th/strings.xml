<resources>
    <string name="app_name">หน้างาน</string>
</resources>
