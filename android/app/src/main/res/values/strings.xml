<resources>
    <string name="app_name">Waypace</string>
</resources>
