<resources>
    <string name="app_name">Waypace</string>
    <color name="brand_ink">#171A21</color>
</resources>
