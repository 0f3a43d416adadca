<resources>
    <string name="app_name">Tribrach</string>
</resources>
