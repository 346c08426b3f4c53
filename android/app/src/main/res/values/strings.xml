<resources>
    <string name="app_name">Tagbeam</string>
</resources>
