<resources>
    <string name="app_name">Larkbell</string>
</resources>
