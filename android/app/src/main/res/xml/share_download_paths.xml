<!-- Replaces react-native-share's list of folders that it may share from, which lacks our outputs. -->
<paths>
    <files-path name="outputs" path="outputs/" />
</paths>
