<!-- The app's data holds tokens. From Android 12, allowBackup does not stop device transfers. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="database" path="." />
        <exclude domain="file" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
