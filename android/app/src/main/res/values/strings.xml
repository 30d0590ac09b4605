<resources>
    <string name="app_name">Hasp</string>
</resources>
