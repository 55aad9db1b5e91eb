<resources>
    <string name="app_name">Kitpoint</string>
</resources>
